import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps, View } from 'react-native';

import {
  createStyleHook,
  radii,
  sizes,
  spacing,
  typography,
  useColors,
  useThemeName,
} from '@/theme';

import { InlineIconButton } from '../buttons/InlineIconButton';
import { Icon } from '../Icon';

const MAX_QUERY_LENGTH = 200;

export interface SearchFieldProps extends Pick<
  TextInputProps,
  'autoFocus' | 'maxLength' | 'onSubmitEditing'
> {
  value: string;
  onChangeText: (value: string) => void;
  /** Also the accessibility label. */
  placeholder: string;
}

export function SearchField(props: SearchFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const themeName = useThemeName();

  return (
    <View style={styles.field}>
      <Icon name="search" size={18} color="textTertiary" />
      <TextInput
        role="searchbox"
        aria-label={props.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={themeName}
        maxLength={MAX_QUERY_LENGTH}
        placeholderTextColor={colors.textTertiary}
        selectionColor={colors.link}
        style={styles.input}
        {...props}
      />
      {props.value !== '' && (
        <InlineIconButton
          icon="close-circle"
          accessibilityLabel={t('common.clearSearch')}
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.textPrimary,
  },
}));
