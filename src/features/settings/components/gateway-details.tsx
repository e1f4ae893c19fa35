import type { ReactNode } from 'react';
import type { Gateway } from '@/lib/furniture/model';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NicknameField } from '@/components/furniture/nickname-field';
import { Button } from '@/components/ui/button';
import { InfoRow, ListGroup } from '@/components/ui/list-row';
import { SheetHeader } from '@/components/ui/sheet-header';
import { useIsConnected } from '@/hooks/use-availability';
import { useControllers } from '@/hooks/use-controllers';
import { validateNickname } from '@/lib/furniture/text-rules';
import { useLanguage } from '@/lib/i18n/use-language';

const DATE_FORMAT: Intl.DateTimeFormatOptions = {
  year: 'numeric',
  month: 'short',
  day: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
  numberingSystem: 'latn',
};

type Props = {
  gateway: Gateway;
  initialNickname: string;
  onNicknameChange: (nickname: string) => void;
  onSaved: () => void;
  onClose: () => void;
};

export function GatewayDetails({ gateway, initialNickname, onNicknameChange, onSaved, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { furniture } = useControllers();
  const language = useLanguage();
  const isConnected = useIsConnected();
  // Props reach a sheet one render late, which would make the caret of a controlled field jump.
  const [nickname, setNickname] = useState(initialNickname);
  const isValid = !validateNickname(nickname);
  const lastSeenText = isConnected ? t('gateway.now') : new Date(gateway.lastSeenAt).toLocaleString(language, DATE_FORMAT);

  function changeNickname(text: string): void {
    setNickname(text);
    onNicknameChange(text);
  }

  function saveNickname(): void {
    if (isValid && furniture.renameGateway(nickname))
      onSaved();
  }

  // The field comes first, so that it stays above the keyboard on a short screen.
  return (
    <>
      <SheetHeader title={gateway.nickname} onClose={onClose} />
      <NicknameField
        label={t('gateway.nickname')}
        value={nickname}
        onChangeText={changeNickname}
        onSubmitEditing={saveNickname}
      />
      <ListGroup>
        <InfoRow title={t('gateway.id')} value={gateway.id} />
        <InfoRow title={t('gateway.firmware')} value={gateway.firmware} />
        <InfoRow title={t('gateway.lastSeen')} value={lastSeenText} />
      </ListGroup>
      <Button label={t('common.save')} isDisabled={!isValid} onPress={saveNickname} />
    </>
  );
}
