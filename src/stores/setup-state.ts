import type { FurnitureType } from '@/lib/furniture/model';

export type SetupStep = 'welcome' | 'permission' | 'scan' | 'gateway' | 'nodes';

export type NodeDraft = { id: string; nickname: string; furnitureType: FurnitureType; isSelected: boolean };

/** The wizard's input. It is held in memory only, until Finish. */
export type SetupState = {
  isOpen: boolean;
  step: SetupStep;
  /** The user has asked to leave step 1, which happens as soon as Bluetooth is ready. */
  isWaitingForBluetooth: boolean;
  /** `null` until edited; the field shows a default in the current language. */
  gatewayNickname: string | null;
  /** Node IDs are unique per gateway only, so the drafts belong to one gateway. */
  draftGatewayId: string | null;
  nodeDrafts: NodeDraft[];
};

export const INITIAL_SETUP_STATE: SetupState = {
  isOpen: false,
  step: 'welcome',
  isWaitingForBluetooth: false,
  gatewayNickname: null,
  draftGatewayId: null,
  nodeDrafts: [],
};
