import { NAME_LENGTH } from '@movietv/domain/catalog/limits';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/ui/icon';
import { space } from '@/ui/tokens';
import { TextField, type TextFieldProps } from './text-field';

export function SearchField(props: TextFieldProps): ReactNode {
  return (
    <TextField
      labelHidden
      placeholder={props.label}
      leading={<Icon icon={Search} size={18} color="muted" />}
      inputMode="search"
      autoCorrect={false}
      maxLength={NAME_LENGTH}
      {...props}
    />
  );
}

/** Between a screen's header and its list. */
export function ListSearch(props: TextFieldProps): ReactNode {
  return <SearchField containerStyle={styles.aboveList} {...props} />;
}

const styles = StyleSheet.create({ aboveList: { marginHorizontal: space.lg, marginVertical: space.xs } });
