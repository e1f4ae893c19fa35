import type { ReactNode } from 'react';
import type { Deadline } from '@/lib/time';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../ui/button';
import { Text } from '../ui/text';
import { useRemainingSeconds } from '../ui/use-countdown';

type Props = { isSearching: boolean; deadline: Deadline; onSearchAgain: () => void };

/** The remaining time of a search, then the button that repeats it. */
export function SearchProgress({ isSearching, deadline, onSearchAgain }: Props): ReactNode {
  const { t } = useTranslation();
  const seconds = useRemainingSeconds(deadline);

  if (!isSearching) {
    return (
      <Button
        variant="secondary"
        size="small"
        icon="retry"
        className="self-center px-6"
        label={t('scan.searchAgain')}
        onPress={onSearchAgain}
      />
    );
  }
  return (
    <View className="min-h-12 justify-center">
      <Text color="muted" className="text-center tabular-nums">{t('scan.progress', { seconds })}</Text>
    </View>
  );
}
