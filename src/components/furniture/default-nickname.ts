import type { TFunction } from 'i18next';
import type { FurnitureType, NodeSettings } from '@/lib/furniture/model';

type NamedPiece = Pick<NodeSettings, 'nickname' | 'furnitureType'>;

/** Returns a name such as "Sofa 2", with the lowest number that makes it unique among `existingNicknames`. */
export function createDefaultNickname(t: TFunction, furnitureType: FurnitureType, existingNicknames: string[]): string {
  const formatNickname = (number: number): string => `${t(`furniture.types.${furnitureType}`)} ${number}`;
  let number = 1;
  while (existingNicknames.includes(formatNickname(number)))
    number += 1;
  return formatNickname(number);
}

function isDefaultNickname(t: TFunction, { furnitureType, nickname }: NamedPiece): boolean {
  return /^(.+) \d+$/.exec(nickname)?.[1] === t(`furniture.types.${furnitureType}`);
}

/** A nickname of the default form follows a change of the furniture type. Any other is kept. */
export function getNicknameForType(t: TFunction, piece: NamedPiece, nextType: FurnitureType, takenNicknames: string[]): string {
  const isRenamed = nextType !== piece.furnitureType && isDefaultNickname(t, piece);
  return isRenamed ? createDefaultNickname(t, nextType, takenNicknames) : piece.nickname;
}
