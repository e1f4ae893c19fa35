import type { ReactNode } from 'react';
import type { TextFieldProps } from '../ui/text-field';
import { useTranslation } from 'react-i18next';
import { MAX_TEXT_LENGTH, validateNickname } from '@/lib/furniture/text-rules';
import { TextField } from '../ui/text-field';

export function NicknameField(props: TextFieldProps & { value: string }): ReactNode {
  const { t } = useTranslation();
  const error = validateNickname(props.value);
  return <TextField selectTextOnFocus error={error && t(`validation.${error}`, { maxLength: MAX_TEXT_LENGTH })} {...props} />;
}
