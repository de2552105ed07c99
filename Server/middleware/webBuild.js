import express from 'express';

export function serveWebBuild(webRoot) {
  return express.static(webRoot, {
    setHeaders(response, filePath) {
      // Everything but the page and its icon has its content's hash in its name.
      const isHashed = /[0-9a-f]{32}/.test(filePath);
      response.set('Cache-Control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });
}
