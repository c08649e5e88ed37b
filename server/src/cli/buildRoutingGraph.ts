import { parseArgs } from 'node:util';
import { buildRoutingGraph } from '../features/routing/buildRoutingGraph.ts';
import { CommandError, explainFailure, runCommand } from '../runCommand.ts';
import { resolveCallerPath } from './resolveCallerPath.ts';

const USAGE = 'Usage: npm run build:routing-graph -- <extract.osm.pbf> <output directory>';

await runCommand(async () => {
  const { positionals } = await explainFailure(USAGE, () => parseArgs({ allowPositionals: true }));
  const [osmExtractPath, outputDirectory] = positionals.map(resolveCallerPath);
  if (!osmExtractPath || !outputDirectory || positionals.length > 2) throw new CommandError(USAGE);

  await explainFailure('Cannot build the routing graph', () =>
    buildRoutingGraph({ osmExtractPath, outputDirectory, isVerbose: true }),
  );
  console.log(
    `Built the routing graph. Start the server with ROUTING_GRAPH_DIR=${outputDirectory}`,
  );
});
