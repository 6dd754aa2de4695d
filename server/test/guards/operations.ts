import supertest from 'supertest';
import openApiDocument from '../../openapi.json' with { type: 'json' };

export const operations = Object.entries(openApiDocument.paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, { operationId, security, parameters = [], requestBody }]) => ({
    operationId,
    method,
    path,
    queryNames: parameters.filter((parameter) => parameter.in === 'query').map(({ name }) => name),
    hasBody: Boolean(requestBody),
    hasInput: parameters.length > 0 || Boolean(requestBody),
    isPrivate: security.length === 1,
  })),
);

const encodeValue = (value) => encodeURIComponent(String(value).toWellFormed());

/** A `body` that is a string is sent as it is. */
export function sendOperation(
  url,
  { method, path },
  { params = {}, query = {}, body = undefined },
  accessToken?,
) {
  const queryString = Object.entries(query)
    .flatMap(([name, value]) => [value].flat().map((item) => `${name}=${encodeValue(item)}`))
    .join('&');
  const request = supertest(url)[method](
    `${path.replace(/{(\w+)}/g, (_, name) => encodeValue(params[name]))}?${queryString}`,
  );
  if (accessToken) request.auth(accessToken, { type: 'bearer' });
  return request.type('json').send(body);
}
