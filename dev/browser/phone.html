<!doctype html>
<html lang="zh-CN">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>工道 Gongdao</title>
        <link rel="icon" href="data:," />
    </head>
    <body>
        <div id="root"></div>
        <script type="module" src="./phone.js"></script>
    </body>
</html>
