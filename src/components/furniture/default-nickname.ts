import type { TFunction } from 'i18next';
import type { FurnitureType } from '@/lib/furniture/model';

/** Returns a name such as "Sofa 2", with the lowest number that makes it unique among `existingNicknames`. */
export function createDefaultNickname(t: TFunction, furnitureType: FurnitureType, existingNicknames: string[]): string {
  const formatNickname = (number: number): string => `${t(`furniture.types.${furnitureType}`)} ${number}`;
  let number = 1;
  while (existingNicknames.includes(formatNickname(number)))
    number += 1;
  return formatNickname(number);
}

/** `true` if `nickname` has the default form for `furnitureType`. Only such a nickname follows a change of the type. */
export function isDefaultNickname(t: TFunction, furnitureType: FurnitureType, nickname: string): boolean {
  return /^(.+) \d+$/.exec(nickname)?.[1] === t(`furniture.types.${furnitureType}`);
}
