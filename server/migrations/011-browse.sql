-- One index for each order of See all. Home's rows read the first.
create index titles_by_newest on titles (kind, is_new_release, created_at, id) where visible;
create index titles_by_rating on titles (kind, coalesce(rating, -1), id) where visible;
create index titles_by_name on titles (kind, lower(left(name, 100) collate "C"), id) where visible;

-- Similar titles: those of the nearest years, and those with the same artists.
create index titles_by_year on titles (kind, year, id) where visible;
create index titles_by_artist on artist_moments (artist_name, title_id);
