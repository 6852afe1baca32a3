<?php
require 'config.php';

// Opening hours shown in the header
$hours = [
  'Mon-Fri' => '7:00-18:00',
  'Sat' => '8:00-14:00',
];
$specials = load_specials($db, 3);
?>
<main class="home">
  <h1>Fresh every morning</h1>
  <?php foreach ($specials as $item): ?>
    <article class="special">
      <h2><?= escape($item['name']) ?></h2>
      <p><?= format_price($item['price']) ?></p>
    </article>
  <?php endforeach ?>
  <a href="/prices.csv">See the prices</a>
</main>
<?php require 'footer.php' ?>
