import escapeHtml from 'escape-html';
import {renderPage} from '../../lib/htmlPage.js';

/** The privacy policy. It must change whenever the data that the system keeps does. */
export function renderPrivacyPage({supportPhone}) {
  const phoneHtml = escapeHtml(supportPhone);
  return renderPage(
    {id: 'Kebijakan privasi', en: 'Privacy policy'},
    `<section>
      <h2>Data yang kami simpan</h2>
      <p>Nomor HP, nama, dan foto profil Anda; nama, nomor identitas, dan nomor HP penumpang;
        alamat antar-jemput; bukti transfer; rekening untuk refund; pesanan dan notifikasi Anda;
        serta kode acak untuk instalasi aplikasi. Alamat IP disimpan beberapa jam untuk membatasi
        permintaan kode. Aplikasi tidak memakai lokasi, iklan, atau pelacak.</p>
      <h2>Siapa yang menerimanya</h2>
      <p>Petugas kami memakainya untuk melayani pesanan. Manifes penumpang diserahkan kepada
        pengangkut dan otoritas pelabuhan. Operator seluler menerima nomor Anda untuk mengirim SMS.
        Data kartu Anda isi di halaman Midtrans dan tidak kami simpan.</p>
      <h2>Penghapusan</h2>
      <p>Hapus akun dari aplikasi atau <a href="account-deletion">halaman ini</a>. Data pribadi
        dihapus dalam 30 hari, atau setelah perjalanan, verifikasi, dan refund Anda selesai. Jumlah,
        tanggal, dan kode pesanan disimpan 10 tahun untuk pembukuan. Pertanyaan: ${phoneHtml}.</p>
    </section>
    <section lang="en">
      <h2>What we keep</h2>
      <p>Your phone number, name and profile photo; passengers' names, ID numbers and phone numbers;
        shuttle addresses; transfer receipts; bank accounts for refunds; your bookings and
        notifications; and a random ID for the app's installation. IP addresses are kept for a few
        hours to limit code requests. The app uses no location, advertising or trackers.</p>
      <h2>Who receives it</h2>
      <p>Our staff use it to serve your bookings. Passenger manifests go to the carrier and the
        harbour authority. Mobile carriers receive your number to deliver SMS. You enter card
        details on Midtrans's page, and we do not store them.</p>
      <h2>Deletion</h2>
      <p>Delete your account in the app or on <a href="account-deletion">this page</a>. Personal
        data is erased within 30 days, or once your trips, reviews and refunds are finished.
        Amounts, dates and booking references are kept for 10 years for accounting. Questions:
        ${phoneHtml}.</p>
    </section>`,
  );
}
