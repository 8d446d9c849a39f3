import { writeFile } from 'node:fs/promises';
import { format, resolveConfig } from 'prettier';
import { buildOpenApiDocument, OPEN_API_FILE_PATH } from '../openApi/document';
import { runCommand } from './runCommand';

runCommand(async () => {
  const text = await format(JSON.stringify(buildOpenApiDocument()), {
    ...(await resolveConfig(OPEN_API_FILE_PATH)),
    filepath: OPEN_API_FILE_PATH,
  });
  await writeFile(OPEN_API_FILE_PATH, text);
  console.log(`Wrote ${OPEN_API_FILE_PATH}`);
});
