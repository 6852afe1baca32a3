:root {
  --crust: #9a4a1b;
  --cream: #fbf4e8;
  --ink: #2d1f16;
}

body {
  max-width: 640px;
  margin: 0 auto;
  padding: 0 20px 40px;
  background: var(--cream);
  color: var(--ink);
  font: 17px/1.5 system-ui, sans-serif;
}

nav,
li {
  display: flex;
  justify-content: space-between;
  align-items: baseline;
  padding: 14px 0;
}

a,
b {
  color: var(--crust);
  text-decoration: none;
}

.brand,
h1,
h2 {
  font-family: Georgia, serif;
  font-weight: 700;
}

h1 {
  margin: 20px 0 0;
  font-size: 36px;
  line-height: 1.1;
}

img {
  width: 100%;
  border-radius: 20px;
}

.hours {
  display: inline-block;
  margin: 0;
  padding: 8px 16px;
  border-radius: 20px;
  background: var(--crust);
  color: var(--cream);
}

ul {
  padding: 0;
}

li {
  border-top: 1px solid #e8d9c2;
}
