import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { GatewayChip } from '@/components/connection/gateway-chip';
import { ScreenTitle } from '@/components/ui/screen';

const STATUS_WIDTH = 120;
const STATUS_WITH_NICKNAME_WIDTH = 190;

/** The title and the gateway's status. The chip drops the nickname before it moves to a line of its own. */
export function ListHeader(): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const [chipAreaWidth, setChipAreaWidth] = useState(Infinity);

  return (
    <View className="min-h-12 flex-row flex-wrap content-center items-center gap-x-2 gap-y-1">
      <ScreenTitle className="shrink">{t('tabs.Devices')}</ScreenTitle>
      <View
        className="grow flex-row justify-end"
        style={{ width: STATUS_WIDTH * fontScale }}
        onLayout={event => setChipAreaWidth(event.nativeEvent.layout.width)}
      >
        <GatewayChip showsNickname={chipAreaWidth >= STATUS_WITH_NICKNAME_WIDTH * fontScale} />
      </View>
    </View>
  );
}
