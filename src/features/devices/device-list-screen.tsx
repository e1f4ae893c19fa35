import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import type { DeviceListSection, TabParamList } from '@/lib/routes';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ConnectionNotice } from '@/components/connection/connection-notice';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useControllers } from '@/hooks/use-controllers';
import { useIsGatewaySaved } from '@/hooks/use-is-gateway-saved';
import { AddDeviceSection } from './components/add-device-section';
import { CardScrollView } from './components/card-scroll-view';
import { EmptyState } from './components/empty-state';
import { FurnitureSection } from './components/furniture-section';
import { ListHeader } from './components/list-header';

export function DeviceListScreen({ route, navigation }: BottomTabScreenProps<TabParamList, 'Devices'>): ReactNode {
  const { t } = useTranslation();
  const { motion, setup, voice } = useControllers();
  const isGatewaySaved = useIsGatewaySaved();
  const { section } = route.params;
  const selectSection = (nextSection: DeviceListSection): void => navigation.setParams({ section: nextSection });

  // A run starts and lasts only while its emergency stop can be seen.
  useFocusEffect(useCallback(() => {
    if (section !== 'furniture')
      return;
    return () => {
      voice.closeOverlay();
      motion.stopMotion('stoppedLeftList');
    };
  }, [section, motion, voice]));

  return (
    <Screen hasTabBar>
      <CardScrollView>
        <ListHeader />
        <SegmentedControl
          itemRole="tab"
          options={[{ value: 'furniture', label: t('devices.myFurniture') }, { value: 'add', label: t('devices.addDevice') }]}
          value={section}
          onChange={selectSection}
        />
        {isGatewaySaved
          ? (
              <>
                <ConnectionNotice />
                {section === 'furniture' ? <FurnitureSection onAdd={() => selectSection('add')} /> : <AddDeviceSection />}
              </>
            )
          : <EmptyState subject="gateway" textKey="devices.noGateway" onAction={setup.openWizard} />}
      </CardScrollView>
    </Screen>
  );
}
