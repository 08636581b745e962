#!/usr/bin/env node
import { ContentError } from '@ruya/content';
import { Option, program } from 'commander';
import { OperatorError } from '../operator-error';

// Each command is loaded when it is called, so that none waits for another's libraries.
program.name('ruya').description('Rüya Defteri: a Turkish dream journal');

program
  .command('serve')
  .description('serve the API and the web app, and run the jobs')
  .addOption(new Option('--role <role>', 'run one half; needs DATABASE_URL').choices(['api', 'worker']))
  .action(async (options) => (await import('../commands/serve')).serve(options));

program
  .command('interpret')
  .description('print the five sections of a dream’s reading')
  .argument('[dream]', 'the dream, in Turkish')
  .option('--sign <sign>', 'the dreamer’s sign, such as pisces')
  .option('--jsonl', 'read {"text","sign"} lines from standard input, and write a JSON line for each')
  .action(async (dream, options) => (await import('../commands/interpret')).interpret(dream, options));

program
  .command('picture')
  .description('draw a dream as a 1080×1920 JPEG')
  .argument('<dream>', 'the dream, in Turkish')
  .requiredOption('--sign <sign>', 'the dreamer’s sign, such as pisces')
  .requiredOption('--out <file>', 'the file to write')
  .option('--style <style>', 'realistic, mystical, watercolor, soft_pastel or dark_fantasy', 'mystical')
  .option('--gender <gender>', 'female, male or unspecified', 'unspecified')
  .option('--variant <number>', 'which of the dream’s three views', '1')
  .action(async (dream, options) => (await import('../commands/picture')).picture(dream, options));

program
  .command('content')
  .description('work with the seed files')
  .command('check')
  .description('name the file, line and cause of each bad entry')
  .argument('[folder]', 'a content folder other than the package’s own')
  .action(async (folder) => (await import('../commands/check-content')).checkContent(folder));

program
  .command('reports')
  .description('read what users have reported, newest first')
  .option('--limit <count>', 'how many to show', '50')
  .option('--close <id>', 'delete a report that has been dealt with')
  .action(async (options) => (await import('../commands/reports')).readReports(options));

program
  .command('backup')
  .description('save every record and picture, also while the server runs')
  .argument('<file>', 'a new file, such as backup.tar.gz')
  .action(async (file) => (await import('../commands/backup')).backup(file));

program
  .command('restore')
  .description('load a backup into an empty database, with no server running')
  .argument('<file>', 'what ruya backup wrote')
  .action(async (file) => (await import('../commands/backup')).restore(file));

// A reader such as `head` may close the pipe early.
process.stdout.on('error', (error: NodeJS.ErrnoException) => process.exit(error.code === 'EPIPE' ? 0 : 1));

await program.parseAsync().catch((error: unknown) => {
  if (error instanceof OperatorError || error instanceof ContentError) program.error(error.message);
  throw error;
});
