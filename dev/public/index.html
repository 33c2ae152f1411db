<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Spellslip preview</title>
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="/fonts.css" />
        <link rel="stylesheet" href="/panel/panel.css" />
        <script type="module" src="/panel/index.js"></script>
    </head>
    <body>
        <aside>
            <h1>Spellslip preview</h1>
            <select id="device" aria-label="Device"></select>

            <h2>Voice</h2>
            <form id="speech" class="row">
                <input id="utterance" aria-label="Utterance" value="treasure" autocomplete="off" />
                <button class="primary">Say</button>
            </form>
            <p>Holding the app’s microphone also hears this text. Separate several hypotheses with |.</p>
            <p>Last spoken by the app: <output id="spoken-text">nothing</output></p>

            <h2>Gestures</h2>
            <div id="gestures" class="grid"></div>

            <h2>Faults</h2>
            <div id="faults"></div>
        </aside>
        <main>
            <iframe title="Spellslip" src="/app.html"></iframe>
            <p id="loading">Building the app. The first build takes about a minute.</p>
        </main>
        <aside>
            <div class="row">
                <h2>Simulated paper</h2>
                <button id="clear-paper">Clear</button>
            </div>
            <p>
                Decoded from the bytes that the printer received, newest first. Simulated Wi-Fi printers answer at
                192.0.2.30 (Epson) and 192.0.2.80 (generic); the others appear in a Bluetooth scan.
            </p>
            <div id="paper"></div>
        </aside>
    </body>
</html>
