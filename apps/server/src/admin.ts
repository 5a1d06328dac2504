import { OperatorError, parseConfig } from './config';
import { features } from './features';
import { runEntryPoint } from './run-entry-point';
import { createServices } from './services';

await runEntryPoint(async () => {
  const [commandName, ...commandArguments] = process.argv.slice(2);
  const commands = features.flatMap((feature) => feature.commands ?? []);
  const command = commands.find(({ name }) => name === commandName);
  if (!command) {
    const lines = commands.map(({ name, usage }) => `  ${name} ${usage}`);
    throw new OperatorError(['Usage: npm run admin -- <command>', ...lines].join('\n'));
  }
  const services = createServices(parseConfig(process.env));
  console.log(await command.run(services, commandArguments));
  await services.database.close();
});
