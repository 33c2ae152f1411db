<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1" />
        <title>Spellslip</title>
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="/fonts.css" />
        <style>
            html,
            body,
            #root {
                display: flex;
                width: 100%;
                height: 100%;
                margin: 0;
                overflow: clip;
                background: #06071f;
                color-scheme: dark;
                user-select: none;
            }
            * {
                scrollbar-width: none;
            }
            /* In a browser, gesture-handler turns off touch scrolling on a view that has a pan gesture. */
            [data-testid='job-list'] {
                touch-action: pan-y !important;
            }
            [data-testid='drag-handle'] {
                touch-action: none !important;
            }
            /* A covered page keeps its layout, as on a phone. Under display: none, FlashList mounts every item. */
            [aria-hidden='true'][style*='display: none'] {
                display: flex !important;
                visibility: hidden;
            }
        </style>
    </head>
    <body>
        <div id="root"></div>
        <script src="/canvaskit/canvaskit.js"></script>
        <script type="module">
            // A browser follows a touch with a click, which would close the overlay that the touch has just opened.
            window.addEventListener('touchend', (event) => {
                if (event.cancelable && event.target.closest('[data-testid=board]')) event.preventDefault();
            });

            // React Native Skia reads the global CanvasKit when its module is evaluated.
            window.CanvasKit = await CanvasKitInit({ locateFile: (fileName) => `/canvaskit/${fileName}` });
            await Promise.all([...document.fonts].map((font) => font.load()));
            const script = document.createElement('script');
            script.src = '/dev/index.bundle?platform=web&dev=true';
            document.body.append(script);
        </script>
    </body>
</html>
