import path from 'node:path';
import express from 'express';

function setHeaders(response, filePath) {
  // Everything but the page and its icon has its content's hash in its name.
  const isHashed = /[0-9a-f]{32}/.test(path.basename(filePath));
  response.set('Cache-Control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
}

// The app's own addresses, such as /closet, all load its one page.
function screensAsPage(request, _response, next) {
  if (!path.extname(request.path)) request.url = '/index.html';
  next();
}

// A bad Range or If-Match is found after the file's headers are set.
function neverCacheRefusal(error, _request, response, next) {
  if (!response.headersSent) response.set('Cache-Control', 'no-store');
  next(error);
}

export function serveWebBuild(webRoot) {
  return [screensAsPage, express.static(webRoot, { setHeaders }), neverCacheRefusal];
}
