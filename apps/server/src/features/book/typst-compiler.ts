import path from 'node:path';
import { NodeCompiler } from '@myriaddreamin/typst-ts-node-compiler';
import { resolveDataFile } from '../../datasets';
import { resolvePackagePath } from '../../package-paths';

const TEMPLATE_DIRECTORY = resolvePackagePath('src/features/book/template');
const FONT_DIRECTORIES_BY_PACKAGE = {
  '@expo-google-fonts/literata': ['300Light', '400Regular', '400Regular_Italic', '600SemiBold'],
  '@expo-google-fonts/noto-sans-kr': ['400Regular'],
  '@expo-google-fonts/noto-color-emoji': ['400Regular'],
  '@expo-google-fonts/noto-naskh-arabic': ['400Regular', '600SemiBold'],
  '@expo-google-fonts/noto-sans-devanagari': ['400Regular'],
  '@expo-google-fonts/frank-ruhl-libre': ['400Regular'],
  '@expo-google-fonts/noto-serif-sc': ['400Regular'],
  '@expo-google-fonts/noto-sans-thai': ['400Regular'],
};

/** Templates read `settings` and each compilation's input as JSON, so no text is parsed as markup. */
export function createTypstCompiler(settings: object) {
  const fontPaths = Object.entries(FONT_DIRECTORIES_BY_PACKAGE).flatMap(([name, directories]) =>
    directories.map((directory) => resolveDataFile(name, directory)),
  );
  const compiler = NodeCompiler.create({
    workspace: TEMPLATE_DIRECTORY,
    fontArgs: [{ fontPaths }],
  });
  const mapJsonFile = (fileName: string, value: object) =>
    compiler.mapShadow(path.join(TEMPLATE_DIRECTORY, fileName), Buffer.from(JSON.stringify(value)));
  mapJsonFile('settings.json', settings);

  /** `outputs` holds the values of the template's metadata elements with the label `<output>`. */
  function compile<Output>(templateName: string, input: object) {
    mapJsonFile('input.json', input);
    const compilation = compiler.compile({
      mainFilePath: path.join(TEMPLATE_DIRECTORY, `${templateName}.typ`),
    });
    const document = compilation.result;
    if (!document) {
      const diagnostics = JSON.stringify(compilation.takeDiagnostics()?.shortDiagnostics);
      throw new Error(`Compiling ${templateName}.typ failed: ${diagnostics}`);
    }
    const outputs = compiler.query(document, { selector: '<output>', field: 'value' }) as Output[];
    compiler.evictCache(0);
    return { outputs, renderPdf: () => compiler.pdf(document, { pdfTags: false }) };
  }

  return { compile };
}
