import { autolinkingProblems } from './autolinking';
import { runCodegen } from './codegen';
import { iosBuildProblems } from './iosBuild';
import { methodProblems } from './methods';
import { report } from './report';
import { readNativeSources } from './sources';
import { syntaxProblems } from './syntax';
import { wordProblems } from './words';

const sources = readNativeSources();

report('Swift and Kotlin parse', syntaxProblems(sources));
report('Modules match their specs', methodProblems(runCodegen(), sources));
report('Statuses and error codes match', wordProblems(sources));
report('The iOS build has every source file', iosBuildProblems(sources));
report('Native libraries autolink', autolinkingProblems());
