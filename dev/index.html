<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Ringleaf preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./index.css" />
  </head>
  <body>
    <aside>
      <header>
        <h1>Ringleaf</h1>
        <p>
          Markdown notes, event budgets and daily expenses, offline. This is the
          phone app running in your browser.
        </p>
      </header>
      <nav aria-label="Data">
        <a href="./app.html" target="app" aria-current="true">
          My data <small>Starts empty and stays in this browser</small>
        </a>
        <a href="./app.html?fixture=sample" target="app">
          Sample data <small>Notes, a wedding and a year of expenses</small>
        </a>
        <a href="./app.html?fixture=large" target="app">
          Large data <small>5,000 notes and 20,000 expenses</small>
        </a>
        <a href="./app.html?fixture=boundary-values" target="app">
          Limits <small>The longest text and the largest amounts</small>
        </a>
        <button type="button">Reset</button>
      </nav>
    </aside>
    <iframe name="app" title="Ringleaf" src="./app.html"></iframe>
    <script type="module" src="./dataControls.ts"></script>
  </body>
</html>
