-- Each server process searches its own copy of the names. This tells them, over the bus, what to read again.
create function announce_name_change() returns trigger language plpgsql as $$
declare
  id_column text := tg_argv[0];
begin
  perform pg_notify('bus', json_build_array('names-changed', coalesce(to_jsonb(new), to_jsonb(old)) -> id_column)::text);
  return null;
end $$;

create trigger announce_name_change after update on titles for each row
  when ((old.name, old.kind, old.visible) is distinct from (new.name, new.kind, new.visible))
  execute function announce_name_change('id');
create trigger announce_removal after delete on titles for each row
  execute function announce_name_change('id');
create trigger announce_name_change after insert or delete or update of artist_name on artist_moments for each row
  execute function announce_name_change('title_id');
create trigger announce_name_change after insert or delete or update of name, is_live on channels for each row
  execute function announce_name_change('id');
