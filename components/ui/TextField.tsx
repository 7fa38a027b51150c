import { useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type TextStyle } from 'react-native';

import { colours, typeScale } from '@/constants/theme';

import { IconButton } from './Button';
import { Copy } from './Copy';
import { useEnterKey } from './enter-key';
import { Icon } from './Icon';
import { Input } from './Input';

// Classes do not reach the sheet's own input.
const INPUT: TextStyle = {
  flex: 1,
  minWidth: 0,
  minHeight: 46,
  fontSize: typeScale.base[0],
  color: colours.ink.DEFAULT,
  outlineStyle: 'solid',
  outlineWidth: 0,
};

const SEVERAL_LINES: TextStyle = { minHeight: 92, paddingVertical: 12, textAlignVertical: 'top' };

/** A label such as "Thickness (cm)" fits on one line. Fields that would be narrower go on to the next row. */
const LEAST_WIDTH_IN_ROW = 106;

interface LabelledProps {
  label: string;
  error?: string;
  hint?: string;
  /** Shares a FieldRow with other fields. */
  inRow?: boolean;
}

export function Labelled({
  label,
  error,
  hint,
  inRow,
  children,
}: LabelledProps & { children: ReactNode }): ReactElement {
  const note = error ?? hint;
  const { fontScale } = useWindowDimensions();
  return (
    <View className="gap-1.5" style={inRow && { flex: 1, minWidth: LEAST_WIDTH_IN_ROW * fontScale }}>
      <Copy variant="label" ink="neutral" aria-hidden>
        {label}
      </Copy>
      {children}
      {note ? (
        <Copy variant="note" ink={error ? 'alert' : 'neutral'} role={error ? 'alert' : undefined}>
          {note}
        </Copy>
      ) : null}
    </View>
  );
}

export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  return <View className="flex-row flex-wrap items-start gap-3">{children}</View>;
}

export type TextFieldProps = LabelledProps &
  Omit<ComponentProps<typeof Input>, 'style' | 'onFocus' | 'onBlur'> & {
    /** A button at the field's right. */
    beside?: ReactNode;
  };

export function TextField({ label, error, hint, inRow, beside, ...rest }: TextFieldProps): ReactElement {
  const [focused, setFocused] = useState(false);
  const enterKey = useEnterKey(rest);
  const border = error ? 'border-alert-solid' : focused ? 'border-brand' : 'border-line-firm';
  return (
    <Labelled label={label} error={error} hint={hint} inRow={inRow}>
      <View className="flex-row items-center gap-2">
        <View className={`flex-1 flex-row rounded-input border bg-page ${border}`}>
          <Input
            aria-label={label}
            aria-invalid={Boolean(error)}
            placeholderTextColor={colours.ink.faint}
            style={[INPUT, { paddingHorizontal: 14 }, rest.multiline && SEVERAL_LINES]}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            {...enterKey}
            {...rest}
          />
        </View>
        {beside}
      </View>
    </Labelled>
  );
}

type SearchInputProps = Pick<
  TextFieldProps,
  'ref' | 'autoFocus' | 'onSubmitEditing' | 'blurOnSubmit' | 'selectTextOnFocus'
>;

interface SearchBarProps extends SearchInputProps {
  label: string;
  onChange: (query: string) => void;
  value?: string;
}

/** Holds its own text unless given a `value`, so that a slow list never delays a keystroke. */
export function SearchBar({ label, onChange, value, ...input }: SearchBarProps): ReactElement {
  const { t } = useTranslation();
  const [ownQuery, setQuery] = useState('');
  const query = value ?? ownQuery;
  const [focused, setFocused] = useState(false);

  function change(typed: string): void {
    setQuery(typed);
    onChange(typed);
  }

  return (
    <View
      className={`flex-row items-center gap-2.5 rounded-card border bg-brand-tint pl-4 pr-1 ${focused ? 'border-brand' : 'border-brand-tint'}`}
    >
      <Icon name="search" size={18} ink="brand" />
      <Input
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colours.ink.soft}
        value={query}
        onChangeText={change}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={INPUT}
        {...input}
      />
      {query !== '' && <IconButton icon="x" label={t('common.clearSearch')} onPress={() => change('')} />}
    </View>
  );
}
