<!doctype html>
<html lang="zh-CN">
    <meta charset="utf-8" />
    <title>Gongdao · back office</title>
    <link rel="icon" href="data:," />
    <div id="root"></div>
    <script type="module" src="./office.js"></script>
</html>
