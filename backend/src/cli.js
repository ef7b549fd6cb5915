/** The operator's commands: `npm run manage -- <command> [arguments]`. */
import { importDomainModules } from './domains.js';
import { loadSettings } from './environment.js';
import { closeContext, createContext } from './platform/context.js';
import { ApiError } from './platform/errors.js';
import { setUpDatabase } from './setup.js';

const commands = [
  {
    name: 'migrate',
    parameters: [],
    summary: 'Apply migrations and load the places',
    run: (context) => setUpDatabase(context, console.log),
  },
  ...(await importDomainModules('commands.js')).flatMap((module) => module.commands),
];

const [commandName, ...commandArguments] = process.argv.slice(2);
const command = commands.find(({ name }) => name === commandName);

if (command?.parameters.length !== commandArguments.length) {
  console.error('Usage: npm run manage -- <command>');
  for (const { name, parameters, summary } of commands) {
    console.error(`  ${[name, ...parameters].join(' ').padEnd(24)}${summary}`);
  }
  process.exit(2);
}

const context = createContext(loadSettings());
try {
  await command.run(context, ...commandArguments);
  console.log('Done.');
} catch (error) {
  if (!(error instanceof ApiError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
} finally {
  await closeContext(context);
}
