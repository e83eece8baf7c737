<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>$title | $source</title>
    <style>
      body {
        margin: 0;
        background: #fff;
        color: #1c1c1e;
        font: 18px/1.6 Georgia, serif;
        overflow-wrap: anywhere;
      }
      header {
        padding: 14px 20px;
        border-top: 4px solid #a3231d;
        border-bottom: 1px solid #ddd;
        font-size: 22px;
        font-weight: bold;
        text-align: center;
      }
      article {
        max-width: 640px;
        margin: 0 auto;
        padding: 24px 20px 48px;
      }
      h1 {
        margin: 0;
        font-size: 27px;
        line-height: 1.2;
      }
      .byline,
      aside {
        color: #55555a;
        font: 14px/1.5 system-ui, sans-serif;
      }
      aside {
        margin-top: 28px;
        padding: 14px 16px;
        background: #f4f3f0;
      }
    </style>
  </head>
  <body>
    <header>$source</header>
    <article>
      <h1>$title</h1>
      <p class="byline"><strong>$publisher</strong><br />$published_at</p>
      <p>$summary</p>
      <aside>
        This is a sample article. Its publisher and the events in it are invented. With real
        sources, the publisher’s own page opens here.
      </aside>
    </article>
  </body>
</html>
