import type { Connect, Plugin } from 'vite';

import { loadDemoPicture } from '../pictures/demoMedia';
import { renderVideo } from '../pictures/renderVideo';
import { handleTileRequest } from '../tiles/handleTileRequest';

function createAssetHandler(
  contentType: string,
  createAsset: (seed: string) => Promise<Buffer>,
): Connect.NextHandleFunction {
  const assetsByUrl = new Map<string, Promise<Buffer>>();
  return (request, response, next) => {
    const url = request.url!;
    const asset = assetsByUrl.get(url) ?? createAsset(url);
    assetsByUrl.set(url, asset);
    asset.then(
      body =>
        response.writeHead(200, { 'Content-Type': contentType }).end(body),
      next,
    );
  };
}

/** Serves the tile, picture and video URLs of `dev/fixtures` in Storybook. */
export function devAssetsPlugin(): Plugin {
  return {
    name: 'roampost-dev-assets',
    configureServer({ middlewares }) {
      middlewares.use('/tiles', (request, response, next) => {
        handleTileRequest(request, response).catch(next);
      });
      middlewares.use(
        '/pictures',
        createAssetHandler('image/jpeg', seed =>
          loadDemoPicture({ seed, width: 900, height: 1200 }),
        ),
      );
      middlewares.use(
        '/videos',
        createAssetHandler('video/mp4', seed => renderVideo({ seed })),
      );
    },
  };
}
