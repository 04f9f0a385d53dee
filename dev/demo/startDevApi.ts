import { createServer, type IncomingMessage } from 'node:http';

import escapeHtml from 'escape-html';
import type { ParsedMail } from 'mailparser';

import { listenOnPort } from '../stack/listen';
import { HOST } from '../stack/processes';
import type { ServerStack } from '../stack/ServerStack';
import { createLibraryPhoto, LIBRARY_FILE_NAMES } from './libraryPhotos';
import { createLogin, type LoginRole } from './logins';

type Reply = [contentType: string, body: string | Buffer];

function renderInbox(messages: ParsedMail[]): string {
  const articles = messages.toReversed().map(message => {
    const recipients = [message.to ?? []].flat().map(({ text }) => text);
    const body = escapeHtml(message.html || message.textAsHtml);
    return `<h2>${escapeHtml(message.subject)}</h2>
      <p>To ${escapeHtml(recipients.join(', '))}</p>
      <iframe srcdoc="<base target=_blank>${body}" width="680" height="560"></iframe>`;
  });
  return `<!doctype html><title>Mail inbox</title>
    <body style="font-family: system-ui; max-width: 680px; margin: 32px auto">
    <h1>Mail inbox</h1>${articles.join('') || '<p>No mail yet.</p>'}`;
}

async function routeRequest(
  stack: ServerStack,
  { method, url }: IncomingMessage,
): Promise<Reply> {
  const [, , resource, name] = url!.split('/');
  if (method === 'POST' && resource === 'logins') {
    const login = await createLogin(stack, name as LoginRole);
    return ['application/json', JSON.stringify(login)];
  }
  if (resource === 'library') {
    return name
      ? ['image/jpeg', await createLibraryPhoto(name)]
      : ['application/json', JSON.stringify(LIBRARY_FILE_NAMES)];
  }
  if (resource === 'mail') {
    return ['text/html; charset=utf-8', renderInbox(stack.mailInbox.messages)];
  }
  throw new Error(`No route for ${method} ${url}`);
}

/** Serves the preview's `/dev/` routes: test logins, sample photos and the inbox. */
export async function startDevApi(stack: ServerStack): Promise<string> {
  const server = createServer((request, response) => {
    routeRequest(stack, request).then(
      ([contentType, body]) =>
        response.writeHead(200, { 'Content-Type': contentType }).end(body),
      (error: Error) =>
        response
          .writeHead(500, { 'Content-Type': 'text/plain' })
          .end(error.message),
    );
  });
  return `http://${HOST}:${await listenOnPort(server)}`;
}
