<!doctype html>
<html lang="zh-CN">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta
            http-equiv="Content-Security-Policy"
            content="default-src 'none'; script-src 'self' file:; style-src 'self' file:; img-src data:"
        />
        <title>工道 Gongdao</title>
        <link rel="stylesheet" href="dist/page.css" />
    </head>
    <body>
        <div id="map"></div>
        <div id="locator" aria-hidden="true"></div>
        <script src="dist/page.js"></script>
        <script src="base/index.js"></script>
        <script src="streets/index.js"></script>
    </body>
</html>
