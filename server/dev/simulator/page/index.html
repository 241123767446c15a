<!doctype html>
<html lang="en-GB">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Device simulator · Palisade</title>
        <link rel="icon" href="/mark.svg" />
        <link rel="stylesheet" href="/theme.css" />
        <link rel="stylesheet" href="/simulator.css" />
        <script type="module" src="/main.js"></script>
    </head>
    <body>
        <header>
            <img src="/mark.svg" alt="Palisade" width="52" height="52" />
            <div>
                <h1>Device simulator</h1>
                <p class="secondary">Change a device here and watch the app follow.</p>
            </div>
        </header>
        <div class="columns">
            <main id="groups"></main>
            <aside>
                <div class="group-header"><h2>Inbox</h2></div>
                <p id="empty-inbox" class="card secondary">
                    No mail yet. Invitations and alerts that the server sends appear here.
                </p>
                <div id="messages"></div>
            </aside>
        </div>
        <div class="toasts" role="alert">
            <p id="offline" class="card" hidden>
                The dev server is not answering. Start it with npm run dev.
            </p>
            <p id="toast" class="card error" hidden></p>
        </div>
    </body>
</html>
