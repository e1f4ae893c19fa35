export const MAX_TEXT_LENGTH = 40;

export type NicknameError = 'nicknameRequired' | 'tooLong';

/** Length is counted in code points, without surrounding whitespace. */
export function isTextTooLong(text: string): boolean {
  return [...text.trim()].length > MAX_TEXT_LENGTH;
}

/** `true` if `text` has only whitespace and invisible characters, such as the U+FFFC that iOS dictation leaves. */
export function isBlank(text: string): boolean {
  return /^[\p{White_Space}\p{Cf}\uFFFC]*$/u.test(text);
}

export function validateNickname(nickname: string): NicknameError | undefined {
  if (isBlank(nickname))
    return 'nicknameRequired';
  return isTextTooLong(nickname) ? 'tooLong' : undefined;
}
