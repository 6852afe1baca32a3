<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>About Harbor Bakery</title>
    <link rel="stylesheet" href="site.css" />
  </head>
  <body>
    <nav><a class="brand" href="index.html">Harbor Bakery</a></nav>
    <header>
      <h1>Flour, water, salt</h1>
      <p>Every loaf rests for a day and a night before it meets the oven.</p>
    </header>
  </body>
</html>
