import type { ReactNode } from 'react';
import type { Direction } from '@/lib/furniture/model';
import type { PhraseError } from '@/lib/voice/validate-phrase';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/icon';
import { SpringPressable } from '@/components/ui/spring-pressable';
import { TextField } from '@/components/ui/text-field';
import { useControllers } from '@/hooks/use-controllers';
import { MAX_TEXT_LENGTH } from '@/lib/furniture/text-rules';

type Props = { direction: Direction; value: string; error: PhraseError | undefined; onChange: (phrase: string) => void };

export function PhraseField({ direction, value, error, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { voice } = useControllers();

  return (
    <TextField
      label={t(`form.phrase.${direction}`)}
      placeholder={t(`form.phrasePlaceholder.${direction}`)}
      autoCapitalize="none"
      value={value}
      error={error && t(`validation.${error.code}`, { maxLength: MAX_TEXT_LENGTH })}
      errorDetail={error?.code === 'phraseUsed' ? t(`validation.phraseUsedBy.${error.direction}`, { nickname: error.nickname }) : undefined}
      accessory={(
        <SpringPressable
          aria-label={t(`form.dictate.${direction}`)}
          className="me-1 size-12 items-center justify-center rounded-full active:bg-fill"
          onPress={() => voice.startDictation(onChange)}
        >
          <Icon name="microphone" size={22} />
        </SpringPressable>
      )}
      onChangeText={onChange}
    />
  );
}
