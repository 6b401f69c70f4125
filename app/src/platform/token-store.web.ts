import { z } from 'zod';
import { stored } from './device-storage';

/** A browser has no keychain. */
export const tokenStore = stored('token', z.string());
