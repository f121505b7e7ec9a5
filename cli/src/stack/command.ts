import { stoppedTow } from '@truckload/core/jobs';
import type { Plan, PlanInput } from '@truckload/core/model';
import { stack } from '@truckload/core/planner';

import { readListFile } from '../list-file';
import { writeDocuments } from '../write-documents';
import { parseStackOptions, USAGE, type StackOptions } from './options';
import { planText } from './plan-text';
import { namingFile, printRemarks, readJob, type JobToPlan } from './read-job';

export type Engine = (inputs: PlanInput[], effort: number) => Promise<Plan[]>;

const planOnNode: Engine = async (inputs, effort) =>
  inputs.map((input) => stack(input, { now: Date.now, effort }));

async function printPieces({ files, list: options }: StackOptions): Promise<void> {
  for (const file of files) {
    const list = await namingFile(file, () => readListFile(file, options));
    printRemarks(list);
    console.log(JSON.stringify({ pieces: list.pieces, bad: list.bad }));
  }
}

export async function stackCommand(args: string[], engine: Engine = planOnNode): Promise<void> {
  const options = parseStackOptions(args);
  if (options.help) return console.log(USAGE);
  if (options.pieces) return printPieces(options);

  const { files, json, xlsxPath, billsPath } = options;
  const sources: JobToPlan[] = [];
  for (const file of files) sources.push(await namingFile(file, () => readJob(file, options.list)));
  for (const { name, input, job } of sources) {
    const stopped = stoppedTow(input, job?.units ?? 'imperial');
    if (stopped) console.error(`${name}: ${stopped.message}`);
  }
  const plans = await engine(
    sources.map(({ input }) => input),
    options.effort,
  );
  const [{ name, input, job, bad }] = sources;
  await writeDocuments({ name, job, badRows: bad, stacked: { input, plan: plans[0] }, xlsxPath, billsPath });
  plans.forEach((plan, i) => console.log(json ? JSON.stringify(plan) : planText(sources[i], plan)));
}
