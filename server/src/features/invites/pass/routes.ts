import { LANGUAGES } from '@anteroom/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { sendPage } from '../../../platform/pages';
import type { Context } from '../../context';
import { readInvitation } from '../invitation';
import { passPath } from '../tokens';
import { fillAhead, questionsFor, readPosted } from './fill-ahead';
import { formPage } from './form-page';
import { formPath, type Pass } from './pass';
import { passPage, unknownPassPage } from './pass-page';
import { SIGNATURE_PAD_PATH, SIGNATURE_PAD_SCRIPT } from './signature-pad';

type PassRequest = FastifyRequest<{ Params: { token: string } }>;

const languageOf = (request: FastifyRequest) =>
  LANGUAGES.find(language =>
    request.headers['accept-language']?.startsWith(language),
  ) ?? 'en';

const takesAnswers = (pass: Pass) => pass.questions.length > 0;
const backToPass = (pass: Pass, reply: FastifyReply) =>
  reply.redirect(passPath(pass.token), 303);

export function mountPassPages(http: FastifyInstance, ctx: Context) {
  const withPass =
    (answer: (pass: Pass, reply: FastifyReply, body: unknown) => unknown) =>
    async (request: PassRequest, reply: FastifyReply) => {
      const invitation = await readInvitation(ctx, ctx.db, request.params);
      if (!invitation) {
        return sendPage(reply.code(404), unknownPassPage(languageOf(request)));
      }
      const questions = await questionsFor(ctx.db, invitation);
      return answer({ ...invitation, questions }, reply, request.body);
    };

  http.get(
    passPath(':token'),
    withPass(async (pass, reply) => sendPage(reply, await passPage(pass))),
  );
  http.get(
    formPath(':token'),
    withPass((pass, reply) =>
      takesAnswers(pass)
        ? sendPage(reply, formPage(pass))
        : backToPass(pass, reply),
    ),
  );
  http.post(
    formPath(':token'),
    withPass(async (pass, reply, body) => {
      const posted = readPosted(body);
      const problems =
        takesAnswers(pass) && (await fillAhead(ctx, pass, posted));
      return problems
        ? sendPage(reply.code(400), formPage(pass, posted, problems))
        : backToPass(pass, reply);
    }),
  );
  http.get(SIGNATURE_PAD_PATH, (_request, reply) =>
    reply.type('text/javascript').send(SIGNATURE_PAD_SCRIPT),
  );
}
