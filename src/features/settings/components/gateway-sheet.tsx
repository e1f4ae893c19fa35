import type { ReactNode } from 'react';
import type { SheetState } from '@/components/ui/sheet';
import type { Gateway } from '@/lib/furniture/model';
import { useState } from 'react';
import { DiscardSheet } from '@/components/feedback/discard-sheet';
import { Sheet } from '@/components/ui/sheet';
import { useSheet } from '@/components/ui/use-sheet';
import { GatewayDetails } from './gateway-details';

/** Shows the gateway's details, and asks before closing with an unsaved nickname. */
export function GatewaySheet({ gateway, isOpen, onClose }: SheetState & { gateway: Gateway }): ReactNode {
  const [draftNickname, setDraftNickname] = useState<string | null>(null);
  const [discardSheet, openDiscardSheet] = useSheet();
  const nickname = draftNickname ?? gateway.nickname;

  function closeSheet(): void {
    setDraftNickname(null);
    onClose();
  }

  const requestClose = nickname === gateway.nickname ? closeSheet : openDiscardSheet;
  return (
    <>
      <Sheet hasTextField isOpen={isOpen && !discardSheet.isOpen} label={gateway.nickname} onClose={requestClose}>
        <GatewayDetails
          gateway={gateway}
          initialNickname={nickname}
          onNicknameChange={setDraftNickname}
          onSaved={closeSheet}
          onClose={requestClose}
        />
      </Sheet>
      <DiscardSheet {...discardSheet} onDiscard={closeSheet} />
    </>
  );
}
