import { startPreviewServer } from './startPreviewServer';

const DEFAULT_PORT = 8090;

startPreviewServer({ port: Number(process.env.PORT ?? DEFAULT_PORT) }).then(({ url }) => {
    console.log(`Spellslip preview: ${url}`);
});
