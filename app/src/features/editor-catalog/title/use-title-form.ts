import {
  validTitleFields,
  type TitleFields,
  type TypedTitleFields,
} from '@movietv/domain/catalog/title-fields';
import { titlesApi, type SavedTitle } from '@movietv/domain/catalog/titles-api';
import { call } from '@/data/call';
import { useEditForm, type Editing } from '@/panels/editor/use-edit-form';

type TitleEditing = Editing<TypedTitleFields, TitleFields>;
export type TitleForm = TitleEditing['form'];

const BLANK: TypedTitleFields = {
  kind: 'movie',
  name: '',
  synopsis: '',
  year: null,
  rating: null,
  posterKey: null,
  externalId: null,
  isNewRelease: false,
  price: null,
  discountEligible: false,
  published: false,
};

/** The form of a title, or of a new one. */
export function useTitleForm(title?: SavedTitle, onCreated?: (id: string) => void): TitleEditing {
  return useEditForm(validTitleFields, title?.fields ?? BLANK, async (body) => {
    if (title) return call(titlesApi.save, { params: { id: title.id }, body });
    const { id, fields } = await call(titlesApi.create, { body });
    onCreated?.(id);
    return fields;
  });
}
