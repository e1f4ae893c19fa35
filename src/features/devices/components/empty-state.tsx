import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StateIllustration } from '@/components/illustrations/state-illustration';
import { Button } from '@/components/ui/button';
import { Message } from '@/components/ui/message';

type Props = { subject: 'sofa' | 'gateway'; textKey: 'devices.empty' | 'devices.noGateway'; onAction: () => void };

export function EmptyState({ subject, textKey, onAction }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="grow justify-center py-2">
      <Message
        picture={<StateIllustration subject={subject} badgeIcon="plus" />}
        title={t(`${textKey}.title`)}
        body={t(`${textKey}.body`)}
      >
        <Button label={t(`${textKey}.action`)} className="self-center px-8" onPress={onAction} />
      </Message>
    </View>
  );
}
