import { program } from 'commander';
import { grantEditorCommand, revokeEditorCommand } from './editor-commands';
import { importCommand } from './import-command';

program
  .name('npm run admin --')
  .description('Commands for the operator. They need DATABASE_URL, MEDIA_DIR and any MEDIA_BUCKET.')
  .addCommand(importCommand)
  .addCommand(grantEditorCommand)
  .addCommand(revokeEditorCommand);

try {
  await program.parseAsync();
} catch (error) {
  program.error(error instanceof Error ? error.message : String(error));
}
