import { described } from '../middleware/described.js';
import { isMailSetUp } from '../services/mail.js';

export function serviceRoutes(api, context) {
  api.get(
    '/service',
    described('Get the service’s name, support email, privacy policy and terms', {
      isPublic: true,
    }),
    (_request, response) => {
      response.json({ service: { ...context.settings.service, sendsMail: isMailSetUp(context) } });
    },
  );
}
