import { formatPhone } from '@movietv/domain/auth/rules';
import { ApiError, type ErrorCode } from '@movietv/domain/errors';
import { Command } from 'commander';
import { requirePhone } from '../features/auth/codes';
import { grantEditor, revokeEditor } from '../features/auth/editors';
import type { Core } from '../infra/core';
import { withCore } from './with-core';

const REFUSALS: Partial<Record<ErrorCode, string>> = {
  phone_invalid: 'is not a mobile number. A Korean one looks like 010-1234-5678.',
  country_not_served: 'belongs to a country that SIGN_IN_COUNTRIES does not list.',
  not_found: 'is not an editor.',
  last_editor: 'is the last editor. Make another first, with grant-editor.',
};

function roleCommand(
  name: string,
  change: (core: Core, phone: string) => Promise<unknown>,
  done: string,
): Command {
  return new Command(name).argument('<phone...>', 'a mobile number').action((words: string[]) =>
    withCore(async (core) => {
      const typed = words.join(' ');
      try {
        const phone = requirePhone(typed, core.settings.SIGN_IN_COUNTRIES);
        await change(core, phone);
        console.log(`${formatPhone(phone)} ${done}`);
      } catch (cause) {
        const refusal = cause instanceof ApiError && REFUSALS[cause.code];
        throw refusal ? new Error(`${typed} ${refusal}`, { cause }) : cause;
      }
    }),
  );
}

export const grantEditorCommand = roleCommand('grant-editor', grantEditor, 'is now an editor.').description(
  'let a number into the editor area',
);

export const revokeEditorCommand = roleCommand(
  'revoke-editor',
  revokeEditor,
  'is no longer an editor.',
).description('make an editor a viewer again, and sign them out');
