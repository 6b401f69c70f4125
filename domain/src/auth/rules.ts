import { z } from 'zod';
import { characters } from '../characters';
import { MINUTE_SEC } from '../time';

export const DEFAULT_COUNTRIES = ['KR'];

export const CODE_LENGTH = 6;
export const CODE_LIFE_SEC = 5 * MINUTE_SEC;
export const RESEND_WAIT_SEC = 60;
export const MAX_WRONG_CODES = 5;
export const LOCK_SEC = 10 * MINUTE_SEC;

/** The digits of a code, however it was typed or pasted. */
export const codeDigits = (typed: string): string => typed.normalize('NFKC').replace(/\D/g, '');

export const signInCode = z.string().max(100).overwrite(codeDigits).length(CODE_LENGTH);

export const NICKNAME_LENGTH = { min: 2, max: 12 };
export const nickname = characters(NICKNAME_LENGTH.min, NICKNAME_LENGTH.max);

/** `010-1234-5678` for a Korean number. Any other stays in E.164. */
export const formatPhone = (phone: string): string => phone.replace(/^\+8210(\d{4})(\d{4})$/, '010-$1-$2');
