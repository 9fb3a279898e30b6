<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
        <title>%WEB_TITLE%</title>
        <style>
            html,
            body,
            #root {
                height: 100%;
            }
            body {
                overflow: hidden;
                background: black;
            }
            #root {
                display: flex;
                flex: 1;
            }
        </style>
    </head>
    <body>
        <noscript>Play Counter needs JavaScript.</noscript>
        <div id="root" role="main"></div>
    </body>
</html>
