import type { TFunction } from 'i18next';
import type { FurnitureType } from '@/lib/furniture/model';

/** Returns a name such as "Sofa 2", with the lowest number that `takenNicknames` leaves free. */
export function createDefaultNickname(t: TFunction, furnitureType: FurnitureType, takenNicknames: string[]): string {
  const formatNickname = (number: number): string => `${t(`furniture.types.${furnitureType}`)} ${number}`;
  let number = 1;
  while (takenNicknames.includes(formatNickname(number)))
    number += 1;
  return formatNickname(number);
}

/** A default nickname follows a change of the furniture type. One that the user typed does not. */
export function isDefaultNickname(t: TFunction, furnitureType: FurnitureType, nickname: string): boolean {
  return /^(.+) \d+$/.exec(nickname)?.[1] === t(`furniture.types.${furnitureType}`);
}
