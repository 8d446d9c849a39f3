import { readFileSync } from 'node:fs';
import path from 'node:path';
import Handlebars from 'handlebars';
import { SERVER_DIRECTORY } from './paths';

const compiledTemplates = new Map<string, Handlebars.TemplateDelegate>();

/** Renders `server/templates/<templateName>.hbs`. Escapes values, and throws if one is missing. */
export function renderTemplate(templateName: string, context: object): string {
  let template = compiledTemplates.get(templateName);
  if (!template) {
    const templatePath = path.join(SERVER_DIRECTORY, 'templates', `${templateName}.hbs`);
    template = Handlebars.compile(readFileSync(templatePath, 'utf8'), { strict: true });
    compiledTemplates.set(templateName, template);
  }
  return template(context);
}

/** Adds the doctype, which Prettier would remove from a template. */
export function renderDocument(templateName: string, context: object): string {
  return `<!doctype html>\n${renderTemplate(templateName, context)}`;
}
