#!/usr/bin/env node
import { program } from 'commander';
import { description, version } from '../../../package.json';
import { OperatorError } from '../platform/errors';

// Each command is loaded when it runs, so that `score` does not wait for a server's libraries.
program.name('porescore').description(description).version(version).showHelpAfterError();

program
  .command('score')
  .description('score ingredient lists in text files or photos')
  .argument('[files...]', 'text files, JPEG, PNG or WebP photos, or - for standard input')
  .option('--json', 'print one line of JSON a file')
  .option(
    '--jsonl <file>',
    'score each {id, ingredients} line of a file, or of - for standard input',
  )
  .action(async (files, options) => (await import('./score')).score(files, options));

program
  .command('serve')
  .description('serve the app and its API; reads PORT, HOST, DATA_DIR and DATABASE_URL')
  .option('--test-purchases', 'accept test receipts, which give premium for nothing')
  .option('--memory', 'keep the database in memory, and forget it on exit')
  .option('--demo', 'like --memory, with a small sample community')
  .action(async (options) => (await import('./serve')).serve(options));

program
  .command('ingredients')
  .description('maintain the ingredient table')
  .command('import')
  .description('add names or ratings from a CSV file, all or nothing, and recompute scores')
  .argument('<file>')
  .action(async (file) => (await import('./import-ingredients')).importIngredients(file));

const moderator = program.command('moderator').description('appoint or remove a moderator');
moderator
  .command('grant <email>')
  .description('make a member a moderator')
  .action(async (email) => (await import('./members')).setRole(email, 'moderator'));
moderator
  .command('revoke <email>')
  .description('make a moderator a plain member again')
  .action(async (email) => (await import('./members')).setRole(email, 'member'));

const member = program.command('member').description('help a member');
member
  .command('reset-password <email>')
  .description('print a new password for a member, and end their sessions')
  .action(async (email) => (await import('./members')).resetPassword(email));
member
  .command('subscription <who>')
  .description('show a member’s subscriptions and their history; takes an email or a handle')
  .action(async (who) => (await import('./subscription')).showSubscription(who));

program
  .command('backup <file>')
  .description('write the whole database, photos included, to a new file')
  .action(async (file) => (await import('./backups')).backUp(file));

program
  .command('restore <file>')
  .description('load a backup into a new DATA_DIR, or the empty database at DATABASE_URL')
  .action(async (file) => (await import('./backups')).restore(file));

try {
  await program.parseAsync();
} catch (thrown) {
  const error =
    thrown instanceof Error && thrown.cause instanceof OperatorError ? thrown.cause : thrown;
  const isSystemError = error instanceof Error && 'syscall' in error;
  if (!(error instanceof OperatorError || isSystemError)) throw error;
  console.error(`porescore: ${error.message}`);
  process.exitCode = 1;
}
