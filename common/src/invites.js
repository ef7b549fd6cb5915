/** 32 characters, without 0, 1, I and O, which are easily confused. */
export const INVITE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

export const INVITE_CODE_LENGTH = 8;

/** "K7QM-4XWD" */
export const formatInviteCode = (code) => `${code.slice(0, 4)}-${code.slice(4)}`;
