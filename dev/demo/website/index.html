<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Harbor Bakery</title>
    <link rel="stylesheet" href="site.css" />
  </head>
  <body>
    <nav>
      <a class="brand" href="index.html">Harbor Bakery</a>
      <a href="about.html">About</a>
    </nav>
    <header>
      <img src="assets/harbor.svg" alt="Sunrise over the harbor" />
      <h1>Fresh every morning</h1>
      <p>Sourdough, pastries and coffee on the quay.</p>
      <!-- Opening hours -->
      <p class="hours">Open 7:00 to 18:00</p>
    </header>
    <main>
      <h2>Baked <span id="today">today</span></h2>
      <ul>
        <li>Country sourdough <b>6.50</b></li>
        <li>Butter croissant <b>3.20</b></li>
        <li>Cardamom bun <b>3.80</b></li>
      </ul>
    </main>
    <script src="app.js"></script>
  </body>
</html>
