import { LANGUAGES, check, endpoints, wordedAs } from '@anteroom/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import moment from 'moment-timezone';
import * as v from 'valibot';
import { Refusal, invalidInput, valid } from '../../platform/http';
import { sendPage } from '../../platform/pages';
import type { Context } from '../context';
import { decide } from '../visits/decide';
import { LOCAL_TIME, noticeView, questionView } from './answer-views';
import { countGroup } from './groups';
import { alertOfLink, choicesOf, type Choice } from './link';
import { sayLeft } from './overdue';
import { stands, type Addressed } from './read';
import { WORDS } from './words';

const typed = v.fallback(v.string(), '');
const formSchema = v.object({ choice: typed, reason: typed, left_at: typed });
type Form = v.InferOutput<typeof formSchema>;

function readLeftAt({ visit }: Addressed, text: string) {
  if (!text) return undefined;
  const left = moment.tz(text, LOCAL_TIME, true, visit.location.timezone);
  if (!left.isValid()) throw invalidInput({ left_at: 'invalid_time' });
  // The minute of arrival starts some seconds before the arrival itself.
  const arrival = moment(visit.checked_in_at);
  return (left.isSame(arrival, 'minute') ? arrival : left).toISOString();
}

function answer(ctx: Context, alert: Addressed, choice: Choice, form: Form) {
  const { user, visit_id } = alert;
  if (choice === 'left') {
    const left_at = readLeftAt(alert, form.left_at);
    const whole_group = alert.kind === 'group_overdue';
    return sayLeft(ctx, user, visit_id, { left_at, whole_group }, 'email');
  }
  const given = { decision: choice, reason: form.reason };
  const body = valid(check(endpoints.decideVisit.body, given));
  return decide(ctx, user, visit_id, body, 'email');
}

async function respond(
  ctx: Context,
  alert: Addressed,
  request: FastifyRequest,
) {
  const { page } = WORDS[alert.user.language];
  const now = ctx.clock.now();
  const isPosted = request.method === 'POST';
  const handled = { status: isPosted ? 409 : 200, ...noticeView(page.handled) };
  const given = isPosted ? request.body : request.query;
  const form = v.parse(formSchema, { ...(given as object) });
  const choices = choicesOf(alert.kind);
  const chosen = choices.find(each => each === form.choice);
  const choice = chosen ?? choices[0];
  if (!choice || !stands(alert, now)) return handled;
  const group = await countGroup(ctx, alert);

  // Mail scanners open every link, so only the page's own button answers.
  if (!isPosted || !chosen) {
    return {
      status: isPosted ? 400 : 200,
      ...questionView(alert, group, choice, now),
    };
  }
  try {
    const { visitor } = await answer(ctx, alert, choice, form);
    const done =
      wordedAs({ ...alert, group }) === 'group_overdue'
        ? page.allLeft
        : page.done[choice](visitor?.full_name ?? '');
    return { status: 200, ...noticeView(done) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    if (error.reply.code !== 'invalid_input') return handled;
    const refused = form.reason || form.left_at;
    return { status: 400, ...questionView(alert, group, choice, now, refused) };
  }
}

const languageOfBrowser = ({ headers }: FastifyRequest) =>
  LANGUAGES.find(each => headers['accept-language']?.startsWith(each)) ?? 'en';

export function mountAnswerPage(http: FastifyInstance, ctx: Context) {
  http.route<{ Params: { token: string } }>({
    method: ['GET', 'POST'],
    url: '/answer/:token',
    async handler(request, reply) {
      const alert = await alertOfLink(ctx, request.params.token);
      if (!alert) {
        const language = languageOfBrowser(request);
        const gone = noticeView(WORDS[language].page.gone);
        return sendPage(reply.code(410), { language, ...gone });
      }
      const { status, ...view } = await respond(ctx, alert, request);
      return sendPage(reply.code(status), {
        language: alert.user.language,
        sender: alert.organisation,
        ...view,
      });
    },
  });
}
