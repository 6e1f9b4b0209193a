<!doctype html>
<html lang="zh-CN">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=1200" />
        <title>工道 Gongdao</title>
        <link rel="icon" href="data:," />
    </head>
    <body>
        <div id="root"></div>
        <script type="module" src="./index.js"></script>
    </body>
</html>
