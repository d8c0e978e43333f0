const ok = (data) => ({ status: 200, data });

// A code and a refresh token both simply name their employee.
export const publicRoutes = {
  'GET /auth/config': () =>
    ok({
      clientId: 'timecard',
      authorizationEndpoint: 'https://timecard.example/auth/authorize',
      scopes: ['openid'],
    }),
  'POST /auth/revoke': () => ok({}),
  'POST /auth/token'({ api, body }) {
    const form = new URLSearchParams(body);
    const { kind } = api.behaviour;
    if (form.has('code') && ['unauthorized', 'reauthRequired'].includes(kind)) api.succeed();
    else if (kind === 'unauthorized') return { status: 400, data: { error: 'invalid_grant' } };
    const id = form.get('code') ?? form.get('refresh_token');
    return ok({ access_token: `access-${id}`, refresh_token: id });
  },
};

export const accountRoutes = {
  'GET /settings': ({ api }) => api.settings,
};
