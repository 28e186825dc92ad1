<!doctype html>
<html lang="th">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>บางกอกวันนี้</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/article/article.css" />
    <script src="/article/extension.js" defer></script>
  </head>
  <body>
    <header>
      <strong>บางกอก<span>วันนี้</span></strong>
      <nav><a href="#news">ข่าว</a><a href="#chat">คุยกัน</a><a href="#recipe">เข้าครัว</a></nav>
    </header>
    <main>
      <article id="news">
        <h1>รถไฟฟ้าสายริมน้ำใกล้เปิดแล้ว</h1>
        <p>
          <span id="lead">เจ้าหน้าที่กำลังทดสอบรถไฟฟ้าสายใหม่</span>
          ก่อนเปิดให้ประชาชนทดลองนั่งฟรีในเดือนหน้า หากไม่พบปัญหาก็จะเริ่มเก็บค่าโดยสารช่วงกลางปี
        </p>
        <figure>
          <svg viewBox="0 0 360 150" role="img" aria-label="รถไฟฟ้าวิ่งผ่านตึกในเมือง">
            <rect width="360" height="150" fill="#fbd9a8" />
            <circle cx="286" cy="44" r="22" fill="#f59b53" />
            <path
              d="M0 150V70h26V44h30v40h20V26h34v50h22V52h28v34h30V38h26v44h28V62h34v24h26V50h30v24h26v76z"
              fill="#e0a684"
            />
            <path
              d="M0 112h360v9H0zM50 121h14v29H50zM174 121h14v29h-14zM298 121h14v29h-14z"
              fill="#5c4a52"
            />
            <path d="M0 78h236q22 2 30 26v6H0z" fill="#fffaf2" />
            <path d="M0 102h265l1 4H0z" fill="#0b7a6b" />
            <path d="M8 91h226" stroke="#34495a" stroke-width="12" stroke-dasharray="24 9" />
            <path d="M238 85h10q7 5 10 12h-20z" fill="#34495a" />
          </svg>
          <figcaption>ขบวนรถทดลองวิ่งเมื่อวันที่ 12 ม.ค. ที่ผ่านมา</figcaption>
        </figure>
        <p>
          ชาวบ้านริมแม่น้ำบอกว่ารอโครงการดังกล่าวมานานเกือบสิบปี แม้บางคนยังห่วงเรื่องเสียงตอนกลางคืน
          บริษัทจึงรับปากว่าจะติดแผงกั้นเสียงให้เสร็จก่อนสิ้นปี ๒๕๗๐
        </p>
        <p>
          เส้นทางใหม่มีทั้งหมด 18 สถานี เชื่อมชานเมืองกับใจกลางกรุงเทพฯ รถจะวิ่งทุกห้านาที ตั้งแต่เวลา 06.00 น.
          ถึงเที่ยงคืน
        </p>
      </article>
      <section id="chat">
        <h2>เย็นนี้กินอะไรดี</h2>
        <ul class="messages">
          <li>เลิกงานยัง ไปกินก๋วยเตี๋ยวเรือกันไหม</li>
          <li class="reply">ไปๆ แต่ขอเคลียร์งานแป๊บนึงนะ</li>
          <li><span id="review">ร้านนี้อร่อยมากกก</span> ชามละ 20 บาทเอง</li>
          <li class="reply">จริงเหรอ ถูกกว่าร้านแถวบ้านอีก 555</li>
          <li>รีบมาเลย เดี๋ยวฝนตกแล้วรถจะติด</li>
        </ul>
      </section>
      <section id="recipe">
        <h2>ผัดกะเพราไก่ ทำง่ายใน 15 นาที</h2>
        <ul class="ingredients">
          <li>เนื้อไก่สับ 200 กรัม</li>
          <li>ใบกะเพรา 1 ถ้วย</li>
          <li>กระเทียม 5 กลีบ</li>
          <li>พริกขี้หนู 4 เม็ด</li>
          <li>น้ำปลา 1 ช้อนโต๊ะ</li>
          <li>น้ำตาลครึ่งช้อนชา</li>
        </ul>
        <ol>
          <li>ตำกระเทียมกับพริกพอหยาบ แล้วผัดกับน้ำมันจนหอม</li>
          <li>ใส่ไก่ลงไป คนให้ทั่วจนสุก ปรุงรสด้วยน้ำปลาและน้ำตาล</li>
          <li>ใส่ใบกะเพรา ผัดเร็ว ๆ แล้วปิดไฟ ตักราดข้าวสวยร้อน ๆ</li>
        </ol>
      </section>
    </main>
    <footer lang="en">
      A fictional sample page. Select any Thai text, then tap the purple button. English text like
      this shows no button.
    </footer>
  </body>
</html>
