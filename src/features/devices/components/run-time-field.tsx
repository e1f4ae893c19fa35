import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Slider } from '@/components/ui/slider';
import { Text } from '@/components/ui/text';
import { MAX_RUN_SECONDS, MIN_RUN_SECONDS } from '@/lib/furniture/model';

export function RunTimeField({ seconds, onChange }: { seconds: number; onChange: (seconds: number) => void }): ReactNode {
  const { t } = useTranslation();
  const label = t('form.runTime.title');
  const valueText = t('common.seconds', { seconds });

  return (
    <Card className="p-3.5">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="label" className="shrink">{label}</Text>
        <View className="flex-row items-center gap-1">
          <IconButton
            icon="minus"
            label={t('form.runTime.decrease')}
            onPress={() => onChange(Math.max(MIN_RUN_SECONDS, seconds - 1))}
          />
          <Text variant="subheading" aria-live="polite" className="min-w-14 text-center tabular-nums">{valueText}</Text>
          <IconButton
            icon="plus"
            label={t('form.runTime.increase')}
            onPress={() => onChange(Math.min(MAX_RUN_SECONDS, seconds + 1))}
          />
        </View>
      </View>
      <Slider
        label={label}
        value={seconds}
        valueText={valueText}
        min={MIN_RUN_SECONDS}
        max={MAX_RUN_SECONDS}
        onChange={onChange}
      />
      <Text variant="caption" color="muted">{t('form.runTime.body')}</Text>
    </Card>
  );
}
