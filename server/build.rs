fn main() {
    // `sqlx::migrate!` embeds this directory, and Cargo does not otherwise track new files in it.
    println!("cargo:rerun-if-changed=migrations");
}
